export const runOnPush = (): void => undefined;
