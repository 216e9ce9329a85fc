export const PRESS_SPRING = { mass: 0.5, stiffness: 320, damping: 20 };
export const GENTLE_SPRING = { mass: 1, stiffness: 170, damping: 19 };

export const ENTRANCE_DURATION_MS = 300;
