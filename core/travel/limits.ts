export const MAX_ADDRESS_LENGTH = 200;
/** In a straight line: a long day at the wheel. */
export const MAX_HOME_DISTANCE_KM = 1000;
export const MAX_HOME_RADIUS_KM = 25;
