import * as yup from "yup";
import {
  createBooleanField,
  createIdField,
  createTextField,
} from "./fields.js";

export const TODO_MAX_LENGTH = 300;

const EMPTY_TEXT_MESSAGE = "Write what needs doing.";
const textField = createTextField(TODO_MAX_LENGTH);
const assigneeField = createIdField().nullable();

export const todoSchema = yup.object({
  id: createIdField(),
  text: textField.required(EMPTY_TEXT_MESSAGE),
  assignee: assigneeField,
});

export const todoChangesSchema = yup.object({
  text: textField.min(1, EMPTY_TEXT_MESSAGE),
  done: createBooleanField(),
  assignee: assigneeField,
});
