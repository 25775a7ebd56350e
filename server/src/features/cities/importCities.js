export async function importCities() {}
