title: تمن أحمر
aliases: [تمن أحمر عراقي, تمن طماطة, رز أحمر عراقي, Timman Ahmar, Iraqi Red Rice]
about: أرز عراقي يأخذ لونه من معجون الطماطم، ويرافق الدجاج المحمّر والسمك المقلي.
course: side
serves: 4
minutes: {prep: 10, cook: 32, wait: 30}
picture: rice-platter red
steps:
- do: نغسل الأرز حتى يصفو ماؤه، وننقعه 20 دقيقة ثم نصفيه.
  add: [basmati-rice 400 g (أو عنبر)]
  wait: 20
  skill: [soak]
- do: نشوّح البصل في الزيت على نار متوسطة 7 دقائق.
  add: [onion 1 (مفروم ناعمًا), vegetable-oil 3 tbsp]
  timer: 7
  skill: [saute]
  cue: تصير أطرافه ذهبية.
- do: نضيف معجون الطماطم والبهارات والهيل ونقلّب دقيقتين.
  add: [tomato-paste 4 tbsp, mixed-spice 1 tsp, cardamom 3]
  timer: 2
  cue: يغمق اللون ويحمرّ الزيت.
- do: نضيف الماء والملح، وحين يغلي نضيف الأرز ونتركه مكشوفًا على نار متوسطة 5 دقائق.
  add: [water 700 ml or chicken-stock, salt 1.5 tsp]
  timer: 5
  skill: [boil]
  cue: يغيب الماء عن سطحه وتظهر فيه ثقوب.
- do: نحكم غطاء القدر ونتركها على أهدأ نار 15 دقيقة.
  timer: 15
  skill: [absorb-rice]
  cue: تنضج الحبة إلى قلبها ولا يبقى ماء في القاع.
- do: نطفئ النار ونتركه مغطى 10 دقائق، ثم نفككه بالشوكة.
  wait: 10
