title: كبسة تونة
aliases: [رز بالتونة, كبسة التونة, أرز بالتونة المعلبة, Tuna Kabsa]
about: كبسة من مؤونة الخزانة، تُطبخ حين يضيق الوقت.
course: main
serves: 4
minutes: {prep: 15, cook: 38}
picture: rice-platter orange
steps:
- do: نغسل الأرز ونتركه في الماء ريثما تجهز الكشنة.
  add: [basmati-rice 400 g]
  skill: [soak]
- do: نشوّح البصل والبطاطس في الزيت على نار متوسطة 8 دقائق.
  add: [onion 1 (مفروم), potato 1 (مكعبات صغيرة), vegetable-oil 3 tbsp]
  timer: 8
  skill: [saute]
  cue: تصفرّ حواف البطاطس.
- do: نضيف الطماطم ومعجونها والفلفل الرومي والثوم وبهارات الكبسة واللومي، ونحرّك 5 دقائق.
  add: [tomato 2 (مبشورة), tomato-paste 1 tbsp, green-bell-pepper 1 (مكعبات), garlic 3 (مهروس), kabsa-spice 1 tbsp, dried-lime 1 (مثقوب)]
  timer: 5
  skill: [reduce]
  cue: تتماسك الكشنة.
- do: نضيف الماء والملح والأرز مصفّى، وبعد الغليان نغطي القدر ونطهو على أهدأ نار 15 دقيقة.
  add: [water 620 ml (ساخن), salt 1.25 tsp]
  timer: 15
  skill: [absorb-rice]
  cue: يختفي الماء وتظهر ثقوب على السطح.
- do: نضع التونة قطعًا كبيرة على الوجه، ونغطي 5 دقائق أخرى، ثم نقلّب بالشوكة.
  add: [canned-tuna 320 g (مصفاة)]
  timer: 5
  cue: تسخن التونة وينضج الأرز.
