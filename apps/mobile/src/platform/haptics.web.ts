export function tick(): void {}

export function warn(): void {}
