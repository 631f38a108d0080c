title: مظبي اللحم
aliases: [مضبي لحم, مظبي لحم, لحم مضبي, مضبي غنم, Lamb Madhbi]
about: لحم غنم صغير السن يُشرَّح ويُشوى على حجارة فوق الجمر كما في حضرموت، ويُقدَّم على الأرز.
course: main
labels: [eid, guests]
serves: 4
minutes: {prep: 25, cook: 70, wait: 35}
equipment: [شواية فحم, حجارة شواء]
picture: grill brown
steps:
- do: نشرّح اللحم بسمك 2 سم ونبقي عليه شحمه، وندعكه بالملح والفلفل الأسود والكمون، ونتركه في الثلاجة 30 دقيقة.
  group: للحم
  add: [lamb 1 kg or lamb-chop 1.3 kg (طري من خروف صغير), salt 1.5 tsp, black-pepper 1 tsp, cumin 0.5 tsp]
  wait: 30
  skill: [marinate]
- do: نشعل الفحم في الهواء الطلق، ونصفّ فوقه حجارة شواء نظيفة جافة ونحمّيها 30 دقيقة. لا نستعمل حجارة رطبة أو من مجرى ماء، فقد تنفجر بالحرارة.
  add: [charcoal 1.5 kg]
  timer: 30
  cue: تتبخر قطرة الماء فور وقوعها على الحجر.
- do: في أثناء ذلك نقلّب البصل في الزيت على نار متوسطة 7 دقائق، ومعه الهيل والقرنفل والكمون الحب.
  group: للأرز
  add: [onion 1 (شرائح رفيعة), vegetable-oil 2 tbsp or ghee, cardamom 4, clove 3, cumin-seed 1 tsp]
  timer: 7
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نغسل الأرز ونضيفه مع الماء والملح، وبعد أن يغلي نحكم الغطاء ونتركه على أهدأ نار 18 دقيقة.
  add: [basmati-rice 400 g, water 700 ml, salt 1.25 tsp]
  timer: 18
  skill: [absorb-rice]
  cue: تلين الحبات ولا يبقى ماء في القدر.
- do: نبسط اللحم على الحجارة الحامية ونشويه 8 دقائق لكل وجه، ونبعده عن اللهب إن اشتعل ما يقطر منه.
  timer: 8
  skill: [grill]
  cue: يتحمر وجهاه وتبلغ حرارة وسطه 70 درجة.
- do: نرفع اللحم إلى صحن نظيف ونريحه 5 دقائق، ثم نقدّمه فوق الأرز مع السحاوق.
  group: للتقديم
  add: [sahawiq 1 cup optional]
  wait: 5
