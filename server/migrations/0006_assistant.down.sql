DROP TABLE assistant_reservations, assistant_messages;
