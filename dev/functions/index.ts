import { FUNCTIONS_REGION } from "@notinha/domain/deployment";
import { createFunctions } from "@notinha/functions/create-functions";
import { once } from "es-toolkit";
import { onRequest } from "firebase-functions/https";

import { createDevServices } from "./dev-services";

const getServices = once(createDevServices);

module.exports = {
  ...createFunctions(getServices),
  handleControlRequest: onRequest(
    { region: FUNCTIONS_REGION, cors: true, timeoutSeconds: 540 },
    async (request, response) => {
      const { runControlCommand } = await import("../control/commands");
      try {
        const { name, input } = request.body;
        const output = await runControlCommand(getServices(), name, input);
        response.json(output ?? null);
      } catch (error) {
        console.error(error);
        response.status(500).send(String(error));
      }
    },
  ),
};
