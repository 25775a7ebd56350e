export async function deliverUnseenNotifications() {}

export async function createNotification() {}

export async function notifyNewMessage() {}
