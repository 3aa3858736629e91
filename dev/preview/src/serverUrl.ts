export const serverUrl = `http://127.0.0.1:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
