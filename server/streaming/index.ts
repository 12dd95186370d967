export function installStreaming(): void {}
