/** react-native-maps has no browser half, so screens draw their plan and never mount this. */
export const canShowStreetMap = (): boolean => false;

export const StreetMap = (): null => null;
