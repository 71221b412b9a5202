export const sendTimes = {};
