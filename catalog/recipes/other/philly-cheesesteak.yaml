title: فيلادلفيا ستيك
aliases: [ساندويتش فيلادلفيا, فيلي تشيز ستيك, فيلي ستيك, فلادلفيا لحم, سندوتش ستيك بالجبنة, Philly Cheesesteak]
about: رقائق لحم وبصل يذوب فوقها الجبن في خبز طويل. اسمه من المدينة الأمريكية لا من الجبن الكريمي.
course: main
serves: 4
minutes: {prep: 15, cook: 20, wait: 30}
equipment: [مقلاة واسعة بغطاء]
picture: sandwich brown
steps:
- do: نضع اللحم في المجمّد 30 دقيقة ليتماسك، ثم نقطعه بعكس الألياف أرق ما نستطيع.
  add: [beef-steak 550 g (ريب آي)]
  wait: 30
- do: نشق خبز الصامولي دون أن نفصله، وندهن داخله بالزبدة ونحمّصه في المقلاة على نار متوسطة دقيقتين.
  add: [bread-roll 4 or gluten-free-bread 8, butter 20 g or olive-oil 1.5 tbsp]
  timer: 2
  skill: [toast]
  cue: يتذهّب داخله ويبقى ظاهره طريًا.
- do: نشوّح البصل والفلفل الرومي والفطر في الزيت على نار فوق المتوسطة 9 دقائق، ونخرجها إلى صحن.
  add: [onion 2 (شرائح), green-bell-pepper 1 (شرائح), mushroom 150 g optional (شرائح), vegetable-oil 1.5 tbsp]
  timer: 9
  skill: [saute]
  cue: يجف ماؤها ويصفرّ البصل.
- do: نرفع النار ونفرد اللحم في الزيت على دفعتين، 3 دقائق لكل دفعة، ونفرّقه بالملعقة ونتبّله بالملح والفلفل الأسود.
  add: [vegetable-oil 1 tbsp, salt 1 tsp, black-pepper 0.5 tsp]
  timer: 3
  skill: [brown]
  cue: تزول حمرته وتتحمص أطرافه.
- do: نجمع اللحم والخضار في المقلاة مع صلصة ورشستر، ونقسمها أكوامًا بطول الرغيف، ونضع عليها جبن البروفولون ونغطيها على نار هادئة دقيقتين.
  add: [worcestershire-sauce 2 tsp optional, provolone 160 g or mozzarella or vegan-cheese (شرائح)]
  timer: 2
  cue: يسيل الجبن بين الرقائق.
- do: ننقل كل كومة بملعقة عريضة إلى رغيفها، ونقدمه ساخنًا.
