import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import App from "@/app/App";

import { createDevServices } from "./createDevServices";
import HiddenVideoViews from "./preview/HiddenVideoViews";
import ChoicePrompt from "./standIns/ChoicePrompt";

const services = createDevServices();

function DevApp(): ReactNode {
  return (
    <>
      <App services={services} />
      <ChoicePrompt />
      {Platform.OS === "web" && <HiddenVideoViews players={services.audioPlayers} />}
    </>
  );
}

registerRootComponent(DevApp);
