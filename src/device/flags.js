import AsyncStorage from '@react-native-async-storage/async-storage';

export const flags = {
  read: async key => JSON.parse(await AsyncStorage.getItem(key)),
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value ?? null)),
  remove: key => AsyncStorage.removeItem(key),
};
