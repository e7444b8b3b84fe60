// Jest leaves Node's FormData in place. Import this first, because axios reads the global on load.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
