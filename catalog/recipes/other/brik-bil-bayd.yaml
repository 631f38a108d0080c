title: بريك تونسي بالبيض
aliases: [بريكة, بريك بالتن, بريك بالعظمة, Tunisian Brik]
about: ورقة ملسوقة تُطوى على بيضة كاملة، ولا تخلو منها مائدة إفطار تونسية.
course: side
labels: [ramadan]
serves: 4
minutes: {prep: 15, cook: 30}
picture: turnovers golden triangle
steps:
- do: نسلق البطاطس 18 دقيقة، ثم نصفيها ونهرسها.
  add: [potato 1 (مكعبات)]
  timer: 18
  cue: تلين تمامًا.
- do: نخلطها بالتونة والبصل والبقدونس والقبار والملح والفلفل الأسود.
  add: [canned-tuna 120 g optional, onion 0.5 (مفروم ناعمًا), parsley 0.5, caper 1 tbsp, salt 0.25 tsp, black-pepper 0.25 tsp]
- do: نطوي حواف ورقة البريك لتصير مربعًا، ونضع الحشوة حلقة نكسر في وسطها بيضة، ثم نغلقها مثلثًا.
  add: [brik-pastry 4, egg 4]
  skill: [seal-pastry]
- do: نُزلقها فورًا في زيت ساخن يبلغ نصفها، ونقليها على نار متوسطة دقيقتين لكل وجه، ونقدّمها مع الليمون.
  add: [vegetable-oil, lemon 1]
  timer: 2
  cue: تصير ذهبية ويتماسك البياض، وللحامل والطفل ننتظر تماسك الصفار.
