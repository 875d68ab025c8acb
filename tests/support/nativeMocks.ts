// The makers' own mocks of their native halves. Our services are handed in, never mocked.
import "react-native-gesture-handler/jestSetup";
import { NativeModules } from "react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

NativeModules.RNMapsAirModule = {};
