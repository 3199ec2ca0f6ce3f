DROP TABLE operator_messages;
