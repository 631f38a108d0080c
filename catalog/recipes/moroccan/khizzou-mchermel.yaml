title: خيزو مشرمل
aliases: [سلطة الجزر المغربية, Moroccan Carrot Salad]
about: خيزو هو الجزر في الدارجة، يُسلق ثم يُقلَّب في الثوم والكمون والخل.
course: salad
serves: 4
minutes: {prep: 10, cook: 16, wait: 30}
picture: salad orange
steps:
- do: نسلق الجزر في ماء يغمره 12 دقيقة ثم نصفيه.
  add: [carrot 600 g (حلقات), water]
  timer: 12
  skill: [boil]
  cue: يلين ويبقى متماسكًا.
- do: نقلّبه في زيت الزيتون مع الثوم والبهارات والملح 4 دقائق.
  add: [olive-oil 3 tbsp, garlic 3 (مهروس), paprika 1.5 tsp, cumin 1 tsp, salt 0.75 tsp]
  timer: 4
  skill: [saute]
  cue: تفوح رائحة الثوم.
- do: نضيف الخل والبقدونس ونتركه 30 دقيقة.
  add: [vinegar 1.5 tbsp, parsley 0.25 (مفروم)]
  wait: 30
