title: بخاري لحم
aliases: [رز بخاري باللحم, أرز بخاري باللحم, بخاري غنم, رز بخاري لحم, عيش بخاري لحم, Lamb Bukhari Rice]
about: بخاري العزائم في الحجاز، ينضج أرزه في مرق الغنم ويعلوه الجزر والزبيب.
course: main
labels: [guests]
serves: 6
minutes: {prep: 25, cook: 140, wait: 10}
picture: rice-platter orange
steps:
- do: نجفف اللحم ونحمّره في الزيت في قدر ثقيل على نار عالية 10 دقائق.
  group: للحم والمرق
  add: [bone-in-lamb 1.4 kg (قطع كبيرة), vegetable-oil 4 tbsp]
  timer: 10
  skill: [brown]
  cue: تتحمر القطع من جوانبها.
- do: نضيف البصل ونقلّبه على نار متوسطة 12 دقيقة، ونلحق به في آخرها الثوم والكمون والفلفل الأسود والهيل والقرفة والقرنفل.
  add: [onion 3 (شرائح رفيعة), garlic 4 (مهروس), cumin-seed 1 tbsp, black-peppercorn 1.5 tsp, cardamom 6, cinnamon-stick 1, clove 4]
  timer: 12
  skill: [saute]
  cue: يغمق البصل دون أن يحترق، فمنه لون الأرز.
- do: نضيف الطماطم ومعجون الطماطم والملح والماء الساخن، ونطهو مغطى على نار هادئة 90 دقيقة.
  add: [tomato 3 (مبشورة), tomato-paste 2 tbsp, salt 3.5 tsp, water 1.3 l]
  timer: 90
  skill: [simmer]
  cue: يكاد اللحم ينفصل عن العظم.
- do: قبل أن ينضج اللحم نغسل الأرز وننقعه 25 دقيقة، ثم نصفيه.
  group: للأرز
  add: [basmati-rice 700 g]
  wait: 25
  skill: [soak]
- do: نشوّح الجزر في الزيت في مقلاة على نار متوسطة 6 دقائق، ونضيف الزبيب في آخرها.
  add: [carrot 4 (أعواد رفيعة), vegetable-oil 1 tbsp, raisin 60 g optional]
  timer: 6
  skill: [saute]
  cue: تنثني الأعواد ولا تتكسر.
- do: نرفع اللحم ونضع في القدر الأرز ونصف الجزر. نترك من المرق ما يعلو الأرز 1 سم، فنغرف الزائد أو نكمل الناقص بماء ساخن. حين يغلي نعيد اللحم فوقه ونحكم الغطاء على أهدأ نار 22 دقيقة.
  timer: 22
  skill: [absorb-rice]
  cue: لا سائل في القاع، والحبة طويلة لينة.
- do: نتركه مغطى بعيدًا عن النار 10 دقائق، ثم نغرفه ونضع فوقه اللحم وبقية الجزر واللوز.
  add: [almond 50 g optional (محمّص)]
  wait: 10
