title: دال مخني
aliases: [دال ماخاني, عدس أسود بالزبدة, Dal Makhani]
about: عدس أسود وفاصوليا حمراء بالزبدة، يأتي قوامه الكريمي من طول الطهي.
course: main
serves: 5
minutes: {prep: 15, cook: 155, wait: 480}
picture: curry brown
steps:
- do: ننقع العدس والفاصوليا 8 ساعات، ثم نرمي الماء ونغسلهما.
  add: [whole-urad 250 g, kidney-bean 60 g]
  wait: 480
  skill: [soak]
- do: نغليهما في الماء غليًا قويًا 15 دقيقة.
  add: [water 1.8 l]
  timer: 15
  skill: [boil, skim]
  cue: تتجمع الرغوة فنزيلها.
- do: نغطي القدر على نار هادئة 80 دقيقة.
  timer: 80
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نطبخ معجون الزنجبيل والثوم والطماطم المصفاة والفلفل الكشميري في الزبدة 10 دقائق.
  add: [ginger-garlic-paste 1.5 tbsp, passata 250 g, kashmiri-chili 2 tsp, butter 70 g or vegan-butter]
  timer: 10
  skill: [reduce]
  cue: تغمق الصلصة.
- do: نضيفها إلى العدس مع الملح، ونطهو دون غطاء على أهدأ نار 50 دقيقة ونحرّك ونهرس بعضه، ونزيد ماء ساخنًا إن جف.
  add: [salt 1.75 tsp]
  timer: 50
  cue: يصير ثخينًا كريميًا.
- do: نقلّب الكريمة وورق الحلبة المجفف والغارام ماسالا.
  add: [cooking-cream 80 ml or coconut-cream, kasuri-methi 2 tsp, garam-masala 0.5 tsp]
