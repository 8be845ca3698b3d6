export { createStore } from './createStore';
export { getServerTime } from './getServerTime';
export { registerPhone } from './registerPhone';
