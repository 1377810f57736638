import "@/services/router-entry";

import { runOnPush } from "@/services/push-task";
import { answerPush } from "@/store/notifications";

runOnPush(answerPush);
