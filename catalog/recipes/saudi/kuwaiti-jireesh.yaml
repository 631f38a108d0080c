title: يريش كويتي
aliases: [جريش كويتي, جريش أحمر, Kuwaiti Jireesh]
about: جريش الكويت أحمر بالطماطم والبهار، ولا يدخله اللبن كما في نجد.
course: main
serves: 6
minutes: {prep: 20, cook: 135, wait: 60}
picture: porridge orange
steps:
- do: ننقع الجريش ساعة ونصفيه.
  add: [cracked-wheat 400 g]
  wait: 60
  skill: [soak]
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [lamb 600 g (مكعبات), onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر البصل.
- do: نضيف الجريش والثوم والطماطم ومعجونها والبهارات واللومي والملح والماء، ونطهو تحت الغطاء على نار هادئة 115 دقيقة، ونحرك القاع أحيانًا ونزيد ماء ساخنًا إن جف.
  add: [garlic 4, tomato 3 (مفرومة), tomato-paste 2 tbsp, gulf-spice 1 tbsp, dried-lime 2, salt 1 tbsp, water 2.25 l]
  timer: 115
  skill: [simmer]
  cue: يتهرأ اللحم.
- do: نرفع اللومي ونضربه على النار 8 دقائق، ثم نصب السمن.
  add: [ghee 3 tbsp or olive-oil]
  timer: 8
  skill: [beat-porridge]
  cue: يمتزج اللحم بالحب.
