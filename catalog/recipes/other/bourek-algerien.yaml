title: بوراك جزائري
aliases: [بوراك, بوراك باللحم المفروم, بورك, Algerian Bourek]
about: لفائف ديول باللحم والبيض ترافق الشربة كل ليلة في رمضان.
course: side
labels: [ramadan]
serves: 5
minutes: {prep: 25, cook: 30}
picture: rolls golden finger
steps:
- do: نطبخ البصل واللحم في الزيت مع القرفة والفلفل الأسود والملح 15 دقيقة.
  add: [onion 1 (مفروم ناعمًا), minced-beef 300 g, vegetable-oil 1 tbsp, cinnamon 0.5 tsp, black-pepper 0.5 tsp, salt 0.5 tsp]
  timer: 15
  cue: لا أثر للون الوردي.
- do: نضيف البيض والبقدونس ونقلّب دقيقتين، ونترك الحشوة تبرد.
  add: [egg 2 optional, parsley 0.5]
  timer: 2
  cue: تتماسك الحشوة.
- do: نضع الحشوة والجبن على طرف ورقة البريك، ونطوي جانبيها ونلفها.
  add: [brik-pastry 10, triangle-cheese 5 optional]
  skill: [seal-pastry]
- do: نقليها في زيت ساخن يبلغ نصفها على نار متوسطة دقيقتين لكل وجه وطرفها إلى أسفل أولًا، ونقدّمها بالليمون.
  add: [vegetable-oil, lemon 1]
  timer: 2
  cue: تصير ذهبية.
