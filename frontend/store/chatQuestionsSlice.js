import { createSlice } from '@reduxjs/toolkit';
import { setAccountId } from './sessionSlice';

const omitQuestion = (questions, id) => questions.filter((question) => question.id !== id);

// The unanswered `{ id, text, error? }` questions. They outlive the assistant's screen.
export const chatQuestionsSlice = createSlice({
  name: 'chatQuestions',
  initialState: [],
  reducers: {
    addChatQuestion: (questions, { payload }) => [...omitQuestion(questions, payload.id), payload],
    setChatQuestionError: (questions, { payload: { id, error } }) =>
      questions.map((question) => (question.id === id ? { ...question, error } : question)),
    removeChatQuestion: (questions, { payload }) => omitQuestion(questions, payload),
    clearChatQuestions: () => [],
  },
  extraReducers: (builder) => builder.addCase(setAccountId, () => []),
});

export const { addChatQuestion, setChatQuestionError, removeChatQuestion, clearChatQuestions } =
  chatQuestionsSlice.actions;
export const selectChatQuestions = chatQuestionsSlice.selectSlice;
