import type { User } from "@notinha/domain/accounts/user";
import type {
  OperationContract,
  OperationContracts,
} from "@notinha/domain/operation";
import type { Router } from "express";
import type { z } from "zod";

import type { Identity } from "./identity";
import type { FunctionServices } from "./services";

type Caller<Contract extends OperationContract> = Contract["access"] extends
  "user" | "premium"
  ? User
  : Identity;

export type OperationHandler<Contract extends OperationContract> = (
  services: FunctionServices,
  caller: Caller<Contract>,
  input: z.output<Contract["input"]>,
) => Promise<z.input<Contract["output"]>>;

export type OperationHandlers<Contracts extends OperationContracts> = {
  [Name in keyof Contracts]: OperationHandler<Contracts[Name]>;
};

export type MaintenanceTask = (services: FunctionServices) => Promise<void>;

/** What one directory of `functions/src` contributes to the shared functions. */
export type Feature<Contracts extends OperationContracts> = {
  handlers: OperationHandlers<Contracts>;
  maintenanceTasks?: MaintenanceTask[];
  createWebRouter?: (services: FunctionServices) => Router;
};
