title: مرقة جلبانة تونسية
aliases: [جلبانة بالعلوش, مرقة جلبانة, Tunisian Pea Stew]
about: مرقة الربيع الحمراء، تجمع البازلاء والقنارية في موسمهما.
course: main
serves: 4
minutes: {prep: 20, cook: 90}
picture: stew red
steps:
- do: نحمّر اللحم والبصل في الزيت، ونضيف معجون الطماطم والهريسة والتابل ونقلّب 10 دقائق.
  add: [bone-in-lamb 700 g, onion 1 (مفروم), olive-oil 4 tbsp, tomato-paste 2 tbsp, harissa 2 tsp, tabil 2 tsp]
  timer: 10
  cue: يحمرّ الزيت.
- do: نضيف الماء والملح ونغطيه على نار هادئة 50 دقيقة.
  add: [water 1 l, salt 1.5 tsp]
  timer: 50
  skill: [stew]
  cue: يقارب اللحم النضج.
- do: نضيف البازلاء والخرشوف والبطاطس ونكمل 30 دقيقة، ثم ننثر البقدونس.
  add: [green-pea 400 g, artichoke 3 (قلوب), potato 2 (أرباع), parsley 0.25]
  timer: 30
  cue: تلين الخضار وتثقل المرقة.
