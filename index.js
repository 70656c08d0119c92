import { createElement } from "react";
import { AppRegistry } from "react-native";
import { name } from "./app.json";
import { App } from "./src/app";
import { createPhoneDevice } from "./src/phone/phone-device";

const device = createPhoneDevice();
const PhoneApp = () => createElement(App, { device });

AppRegistry.registerComponent(name, () => PhoneApp);
