title: زربيان دجاج
aliases: [زربيان الدجاج العدني, زربيان فراخ, Chicken Zurbian]
about: زربيان الأيام العادية، أسرع من زربيان اللحم ولا يحتاج دجاجه إلى سلق.
course: main
labels: [guests]
serves: 5
minutes: {prep: 25, cook: 75, wait: 30}
picture: rice-platter yellow
steps:
- do: نقلي البصل في الزيت في قدر ثقيلة على نار متوسطة 15 دقيقة، ثم نرفعه ونترك زيته.
  add: [onion 3 (شرائح), vegetable-oil 6 tbsp]
  timer: 15
  skill: [saute]
  cue: يصير بلون العسل الغامق.
- do: نخلط الدجاج بمعظم البصل والزبادي والثوم والحوائج والملح، ونتركه في الثلاجة 30 دقيقة، وننقع الأرز وحده في الماء المدة نفسها.
  add: [chicken-pieces 1.1 kg, yogurt 200 g or coconut-yogurt, garlic 5 (مهروس), hawaij 1.5 tbsp, salt 1.5 tsp, basmati-rice 500 g (مغسول)]
  wait: 30
  skill: [marinate]
- do: نضع الدجاج بتتبيلته في القدر مع البطاطس والماء، ونغطيها ونطهو على نار دون المتوسطة 30 دقيقة.
  add: [potato 3 (أرباع), water 150 ml]
  timer: 30
  skill: [stew]
  cue: يبلغ الدجاج 74 درجة ويبقى حوله مرق ثخين.
- do: نسلق الأرز مع الهيل والقرفة في ماء وافر مملح 6 دقائق ثم نصفيه.
  add: [cardamom 5, cinnamon-stick 1, water, salt]
  timer: 6
  skill: [boil]
  cue: يلين ظاهر الحبة دون قلبها.
- do: نكوّمه فوق الدجاج، ونرشه بالزعفران المنقوع وباقي البصل، ونكمره بغطاء محكم على أهدأ نار 20 دقيقة.
  add: [saffron pinch (منقوع في ماء ساخن)]
  timer: 20
  skill: [dum]
  cue: تطول الحبات وتنضج البطاطس.
