DROP TABLE job_runs, address_request_counts, mail_messages, account_events, access_codes,
    sign_in_failures, sessions, former_user_sites, user_sites, users, crews, sites;
