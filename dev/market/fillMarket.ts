export async function fillMarket(_server: unknown, _stack: unknown) {}
