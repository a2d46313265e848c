import { registerRootComponent } from "expo";

import { createDeviceServices } from "@/services/device-services";

import { Root } from "./root";

const services = createDeviceServices();

registerRootComponent(() => <Root services={services} />);
