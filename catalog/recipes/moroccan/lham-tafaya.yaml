title: اللحم بالتفاية البيضاء واللوز والبيض
aliases: [تفايا تطوانية, اللحم باللوز والبيض, Lamb Tafaya]
about: طبق أندلسي الأصل بقي في أعراس تطوان وفاس، مرقه غير محلّى ويُزيَّن بالبيض واللوز.
course: main
serves: 5
minutes: {prep: 25, cook: 125}
picture: tagine yellow
steps:
- do: نقلّب اللحم مع البصل والثوم والزيت والسمن والبهارات والملح على نار هادئة 10 دقائق.
  add: [lamb-shoulder 1.2 kg (قطع), onion 2 (مبشور), garlic 2, vegetable-oil 3 tbsp, smen 1 tsp or olive-oil, ground-ginger 2 tsp, white-pepper 0.5 tsp, saffron pinch, salt 1.5 tsp]
  timer: 10
  cue: يصفرّ اللحم دون تحمير.
- do: نضيف الماء والكزبرة الخضراء ونطهو تحت الغطاء على نار هادئة 100 دقيقة، ثم نرفع الكزبرة.
  add: [water 550 ml, cilantro 0.5 (مربوطة)]
  timer: 100
  skill: [stew]
  cue: يطرى اللحم ويبقى مرق كثيف.
- do: نسلق البيض في ماء يغمره 10 دقائق، ثم نقشّره ونشطره.
  add: [egg 5 optional, water]
  timer: 10
  skill: [boil-eggs]
  cue: يتماسك الصفار.
- do: نحمّر اللوز في الزيت على نار متوسطة 5 دقائق، ونوزعه مع البيض فوق اللحم.
  add: [almond 120 g optional (مقشر), vegetable-oil 2 tbsp]
  timer: 5
  skill: [toast]
  cue: يصير ذهبيًا فاتحًا.
