title: القوق المشرمل
aliases: [سلطة الخرشوف المغربية, Moroccan Artichoke Salad]
about: قلوب خرشوف تُطهى بالزنجبيل والليمون المخلل وتُقدَّم باردة.
course: salad
serves: 4
minutes: {prep: 25, cook: 28}
picture: vegetables yellow
steps:
- do: نقشّر الخرشوف حتى قلبه وننزع زغبه، ونقطعه أرباعًا ونقلّبه في عصير الليمون.
  add: [artichoke 8, lemon-juice 3 tbsp]
- do: نطهوه مع زيت الزيتون والثوم والبهارات والملح والماء مغطى 20 دقيقة.
  add: [olive-oil 4 tbsp, garlic 3, ground-ginger 0.5 tsp, turmeric 0.5 tsp, salt 0.5 tsp, water 250 ml]
  timer: 20
  skill: [simmer]
  cue: تدخله السكين بسهولة.
- do: نضيف الليمون المخلل والبقدونس، ونطهو دون غطاء 8 دقائق.
  add: [preserved-lemon 0.5, parsley 0.25]
  timer: 8
  cue: تبقى صلصة قليلة.
