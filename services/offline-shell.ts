/** A phone has the app's code installed, so there is nothing to prepare. */
export const prepareForOffline = (): void => undefined;
