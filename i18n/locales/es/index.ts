import { common } from "./common";
import { board } from "./board";
import { trips } from "./trips";
import { alerts } from "./alerts";
import { planner } from "./planner";
import { airports } from "./airports";
import { groups } from "./groups";
import { account } from "./account";

export const es = { ...common, ...board, ...trips, ...alerts, ...planner, ...airports, ...groups, ...account };
