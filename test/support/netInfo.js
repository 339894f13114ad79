// A stand-in for @react-native-community/netinfo. Its maker's mock never calls a listener.

const listeners = new Set();
let state = { type: 'wifi', isConnected: true };

export function setAirplaneState(isOn) {
  state = { type: isOn ? 'none' : 'wifi', isConnected: !isOn };
  listeners.forEach((listener) => listener(state));
}

export default {
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
