export async function seedDatabase() {}
