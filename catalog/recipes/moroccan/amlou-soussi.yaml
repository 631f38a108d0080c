title: أملو السوسي
aliases: [أملو باللوز, Amlou]
about: دهان سوس من اللوز المحمص وزيت أركان، كان يُطحن في رحى حجرية.
course: breakfast
serves: 10
minutes: {prep: 15, cook: 15, wait: 15}
equipment: [فرن, محضرة طعام]
picture: dip brown
steps:
- do: نحمّص اللوز في فرن مسخَّن إلى 170 درجة 15 دقيقة.
  add: [almond 300 g (بقشره)]
  timer: 15
  skill: [toast]
  cue: يذهّب قلب الحبة.
- do: نتركه 15 دقيقة، ثم نطحنه مع الملح حتى يصير معجونًا.
  add: [salt pinch]
  wait: 15
  skill: [blend]
- do: نضيف زيت أركان بالتدريج ثم العسل، ونحرّك حتى يسيل من الملعقة.
  add: [argan-oil 120 ml (للأكل), honey 4 tbsp]
