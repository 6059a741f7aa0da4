const TODOS = [
  {
    text: "Get a spare key cut",
    author: "maya",
    assignee: "theo",
    addedDaysAgo: 24,
    doneDaysAgo: 19,
  },
  {
    text: "Bleed the radiators",
    author: "theo",
    addedDaysAgo: 16,
    doneDaysAgo: 9,
  },
  {
    text: "Hang the picture that has been leaning on the wall for months",
    author: "maya",
    addedDaysAgo: 13,
  },
  {
    text: "Take the library books back",
    author: "theo",
    assignee: "theo",
    addedDaysAgo: 8,
    doneDaysAgo: 3,
  },
  {
    text: "Book the train tickets",
    author: "maya",
    assignee: "maya",
    addedDaysAgo: 6,
    doneDaysAgo: 1,
  },
  { text: "Repot the lemon tree", author: "theo", addedDaysAgo: 4 },
  {
    text: "Find a birthday present for Nonna",
    author: "theo",
    assignee: "maya",
    addedDaysAgo: 2,
  },
  {
    text: "Ring the bike shop",
    author: "maya",
    assignee: "theo",
    addedDaysAgo: 1,
  },
  { text: "Coffee beans, the good ones", author: "theo", addedDaysAgo: 0 },
];

async function tickTodo(user, text) {
  const { todos } = await user.get("/todos");
  const { id } = todos.find((todo) => todo.text === text);
  await user.patch(`/todos/${id}`, { done: true });
}

export async function seedTodos({ maya, theo, daysAgo }) {
  const users = { maya, theo };
  for (const { text, author, assignee, addedDaysAgo, doneDaysAgo } of TODOS) {
    if (daysAgo === addedDaysAgo) {
      await users[author].post("/todos", {
        text,
        assignee: users[assignee]?.id,
      });
    }
    if (daysAgo === doneDaysAgo) await tickTodo(users[author], text);
  }
}
