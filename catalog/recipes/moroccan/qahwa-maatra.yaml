title: القهوة المغربية المعطرة
aliases: [قهوة بالعطرية, Moroccan Spiced Coffee]
about: يخلط العطار بنّها بالقرفة والزنجبيل والفلفل، فتُشم من باب الدار.
course: drink
serves: 4
minutes: {prep: 3, cook: 6, wait: 2}
picture: hot-drink dark
steps:
- do: نخلط البن بالبهارات.
  add: [coffee 4 tbsp, cinnamon 0.5 tsp, ground-ginger 0.25 tsp, black-pepper pinch, nutmeg pinch, anise 0.25 tsp]
- do: نضيفه إلى الماء والسكر، ونسخّنه على نار هادئة 6 دقائق.
  add: [water 500 ml, sugar 4 tsp]
  timer: 6
  skill: [simmer]
  cue: ترتفع الرغوة.
- do: نتركه دقيقتين ليركد، ثم نصفيه في الكؤوس.
  wait: 2
