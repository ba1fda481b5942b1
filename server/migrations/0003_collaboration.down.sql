DROP TABLE service_plans, notifications, notice_acknowledgements, notices, task_comments;
