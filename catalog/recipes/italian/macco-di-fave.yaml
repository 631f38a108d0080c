title: ماكو الفول الصقلي
aliases: [شوربة الفول بالشمر, Macco di Fave]
about: حساء قديم من الفول المقشور، يُعطَّر في صقلية بالشمر البري.
course: soup
serves: 4
minutes: {prep: 10, cook: 85, wait: 480}
picture: soup cream
steps:
- do: ننقع الفول في ماء وفير 8 ساعات ثم نصفيه.
  add: [split-fava-bean 350 g]
  wait: 480
  skill: [soak]
- do: نغليه بقوة مع الماء والبصل 10 دقائق، ونزيل الرغوة.
  add: [water 1.5 l, onion 1 (مفروم)]
  timer: 10
  skill: [boil, skim]
  cue: يصفو السطح.
- do: نضيف الشمر، ونطهو على نار هادئة 70 دقيقة والقدر نصف مغطى، ونحرك القاع بين حين وآخر ونزيد ماء ساخنًا إن جف.
  add: [fennel 150 g (مفروم بأوراقه)]
  timer: 70
  skill: [simmer]
  cue: تُهرس الحبة بسهولة.
- do: نهرسه مع الملح والفلفل، ونصب عليه زيت الزيتون.
  add: [salt 1.5 tsp, black-pepper 0.5 tsp, olive-oil 4 tbsp]
  skill: [mash]
