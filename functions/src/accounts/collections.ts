import { userSchema } from "@notinha/domain/accounts/user";

import { defineCollection } from "../core/collection";

export const getUserCollection = defineCollection("users", userSchema);
