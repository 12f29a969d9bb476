-- Up Migration

-- One row, written at the first start. User ids are derived from it and the e-mail address.
CREATE TABLE user_id_namespace (namespace uuid NOT NULL);
CREATE UNIQUE INDEX user_id_namespace_single_row ON user_id_namespace ((true));
