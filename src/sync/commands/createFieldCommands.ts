import type { OutboxChange } from '../../redux/outbox/types';
import { planDayLogDeletion, planDayLogSave } from './dayLogPlans';
import {
  planInspectionDeletion,
  planInspectionReview,
  planInspectionSave,
} from './inspectionPlans';
import type { PlanContext } from './itemBuilder';
import { planDiscard, planReapplication, planRetry } from './recoveryPlans';
import { planReportDeletion, planReportReview, planReportSave } from './reportPlans';
import {
  planNoticeAcknowledgement,
  planNoticeClearance,
  planNoticeCreation,
  planNotificationRead,
  planTurbineStatus,
} from './sitePlans';
import {
  planTaskAssignment,
  planTaskComment,
  planTaskCreation,
  planTaskTransition,
  planTaskUpdate,
} from './taskPlans';
import { planHoldAcknowledgement, planHoldConclusion } from './weatherHoldPlans';

export type Plan = (context: PlanContext) => OutboxChange;
export type FieldCommands = ReturnType<typeof createFieldCommands>;

/** Each command resolves once its change is stored on the device, and never waits for the network. */
export function createFieldCommands(executePlan: (plan: Plan) => Promise<void>) {
  function createCommand<TArguments extends unknown[]>(
    plan: (context: PlanContext, ...args: TArguments) => OutboxChange,
  ) {
    return (...args: TArguments) => executePlan(context => plan(context, ...args));
  }

  return {
    createTask: createCommand(planTaskCreation),
    updateTask: createCommand(planTaskUpdate),
    assignTask: createCommand(planTaskAssignment),
    transitionTask: createCommand(planTaskTransition),
    addTaskComment: createCommand(planTaskComment),
    saveReport: createCommand(planReportSave),
    deleteReport: createCommand(planReportDeletion),
    reviewReport: createCommand(planReportReview),
    saveDayLogEntry: createCommand(planDayLogSave),
    deleteDayLogEntry: createCommand(planDayLogDeletion),
    saveInspection: createCommand(planInspectionSave),
    deleteInspection: createCommand(planInspectionDeletion),
    reviewInspection: createCommand(planInspectionReview),
    setTurbineStatus: createCommand(planTurbineStatus),
    createNotice: createCommand(planNoticeCreation),
    acknowledgeNotice: createCommand(planNoticeAcknowledgement),
    acknowledgeHold: createCommand(planHoldAcknowledgement),
    concludeHold: createCommand(planHoldConclusion),
    clearNotice: createCommand(planNoticeClearance),
    markNotificationRead: createCommand(planNotificationRead),
    retryItem: createCommand(planRetry),
    discardItem: createCommand(planDiscard),
    reapplyTaskChanges: createCommand(planReapplication),
  };
}
