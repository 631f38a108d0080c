title: رشوف
aliases: [رشوف أردني, Rashouf]
about: حساء شتوي أردني من جريش القمح والعدس، يُطبخ بمريس الجميد.
course: soup
serves: 6
minutes: {prep: 15, cook: 85, wait: 480}
equipment: [خلاط]
picture: soup cream
steps:
- do: نكسّر الجميد وننقعه في الماء في الثلاجة 8 ساعات، ثم نخلطه بالخلاط.
  add: [jameed 200 g, water 3 cup]
  wait: 480
  skill: [soak, blend]
- do: نسلق الجريش والعدس في الماء على نار هادئة 45 دقيقة والقدر نصف مغطاة، ونحرّكهما أحيانًا.
  add: [cracked-wheat 170 g, brown-lentil 150 g, water 1.5 l]
  timer: 45
  skill: [simmer]
  cue: تطرى الحبوب.
- do: نضيف الجميد والحمص ونحرّك حتى الغليان، ونطهو دون غطاء 20 دقيقة.
  add: [cooked-chickpea 200 g]
  timer: 20
  skill: [cook-yogurt]
  cue: يثخن الحساء.
- do: نحمّر البصل في السمن 12 دقيقة ونسكبه على الوجه.
  add: [onion 2 (مفروم), ghee 3 tbsp or olive-oil]
  timer: 12
  skill: [tasha]
  cue: يصير ذهبيًا.
