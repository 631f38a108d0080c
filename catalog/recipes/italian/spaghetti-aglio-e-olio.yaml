title: سباغيتي بالثوم وزيت الزيتون
aliases: [أليو أوليو, مكرونة بالثوم والزيت, Spaghetti Aglio e Olio]
about: يسميها الإيطاليون سباغيتي منتصف الليل لأنها تُطبخ مما لا يخلو منه بيت.
course: main
serves: 4
minutes: {prep: 5, cook: 20}
picture: long-pasta golden
steps:
- do: نسلق السباغيتي في ماء مغلي مملح 8 دقائق، ونحتفظ ببعض ماء السلق.
  add: [spaghetti 400 g or gluten-free-pasta, water, salt]
  timer: 8
  skill: [boil-pasta]
  cue: تلين وفي قلبها قساوة.
- do: نضع الثوم والفلفل المجروش في زيت الزيتون البارد، ونسخنه على نار هادئة 4 دقائق.
  add: [garlic 6 (شرائح رقيقة), chili-flakes 1 tsp, olive-oil 90 ml]
  timer: 4
  skill: [saute]
  cue: يصير الثوم ذهبيًا فاتحًا.
- do: نضيف السباغيتي ومغرفة من ماء السلق والبقدونس، ونقلّب بقوة على نار متوسطة دقيقتين.
  add: [parsley 3 tbsp (مفروم)]
  timer: 2
  cue: تلمع الخيوط ولا يبقى سائل في القاع.
