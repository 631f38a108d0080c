title: طحال محشي مصري
aliases: [طحال بالثوم والخضرة, Egyptian Stuffed Spleen]
about: من فواكه المسمط، يُملأ جيبه بالثوم والخضرة الحارة ويُقطّع شرائح.
course: main
serves: 5
minutes: {prep: 30, cook: 70}
equipment: [إبرة طبخ]
picture: roast dark
steps:
- do: نخلط الثوم والفلفل الحار والبقدونس والكزبرة الخضراء واللية بالكمون والملح.
  add: [garlic 10 (مفروم), green-chili 3 (مفروم), parsley 1 (مفروم), cilantro 1 (مفرومة), tail-fat 50 g (مفرومة), cumin 1 tbsp, salt 1.5 tsp]
- do: نفتح في الطحال جيبًا عميقًا دون أن نثقب غشاءه، ونحشوه ونخيطه.
  add: [spleen 800 g (بقري), twine]
  skill: [stuff]
- do: نسلقه في ماء يغمره مع البصل وورق الغار على نار هادئة 60 دقيقة، والقدر نصف مغطاة.
  add: [onion 1, bay-leaf 2]
  timer: 60
  skill: [simmer]
  cue: لا يخرج منه دم عند وخزه.
- do: ننزع الخيط ونقطّعه شرائح سميكة، ونحمّرها في الزيت 3 دقائق لكل وجه.
  add: [vegetable-oil 3 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: تتحمر الأطراف.
