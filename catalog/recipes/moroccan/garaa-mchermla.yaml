title: الكوسا المشرملة
aliases: [القرعة الخضراء مشرملة, Moroccan Zucchini Salad]
about: أصابع كوسا تُبخَّر قليلًا ثم تُقلَّب في الثوم والبقدونس وتؤكل باردة.
course: salad
serves: 4
minutes: {prep: 10, cook: 13}
picture: vegetables green
steps:
- do: نبخّر الكوسا 8 دقائق.
  add: [zucchini 600 g (أصابع)]
  timer: 8
  skill: [steam]
  cue: تلين وتبقى خضراء.
- do: نقلّبها في زيت الزيتون مع الثوم والبهارات والملح 5 دقائق.
  add: [olive-oil 3 tbsp, garlic 3 (مهروس), paprika 1 tsp, cumin 1 tsp, salt 0.5 tsp]
  timer: 5
  skill: [saute]
  cue: تغلّفها التوابل.
- do: نضيف البقدونس وعصير الليمون ونتركها تبرد.
  add: [parsley 0.25 (مفروم), lemon-juice 1.5 tbsp]
