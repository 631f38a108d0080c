title: بيض مدحرج
aliases: [بيض مزغلل, بيض مسلوق محمر, Beid Medahrag]
about: بيض مسلوق يُدحرج في السمن حتى تتكون له قشرة ذهبية، رفيق الكشري الأصفر.
course: breakfast
serves: 3
minutes: {prep: 5, cook: 14}
picture: eggs golden oval
steps:
- do: نسلق البيض في ماء يغلي 10 دقائق، ثم نبرّده بالماء.
  add: [egg 6]
  timer: 10
  skill: [boil-eggs]
  cue: يتماسك الصفار.
- do: نقشّره ونجففه جيدًا، ونثقبه بشوكة كي لا يفرقع.
- do: ندحرجه في السمن على نار متوسطة 4 دقائق.
  add: [ghee 2 tbsp or vegetable-oil]
  timer: 4
  skill: [pan-fry]
  cue: تظهر عليه فقاعات ذهبية.
- do: نرشه بالملح والفلفل الأسود والكمون.
  add: [salt 0.5 tsp, black-pepper 0.25 tsp, cumin 0.25 tsp]
