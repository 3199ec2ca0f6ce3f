DROP TABLE consent_attempts;
