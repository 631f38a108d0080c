title: شوربة الجزر
aliases: [شوربة جزر, حساء الجزر, شوربة الجزر بالزنجبيل, شوربة خيزو, شربة سفنارية, Carrot Soup]
about: شوربة ناعمة دافئة بالزنجبيل، تأخذ قوامها من البطاطس فلا تحتاج إلى دقيق.
course: soup
serves: 4
minutes: {prep: 15, cook: 35}
equipment: [خلاط يدوي]
picture: soup orange
steps:
- do: نقلّب البصل والجزر في زيت الزيتون على نار متوسطة 8 دقائق.
  add: [onion 1 (مفروم), carrot 650 g (حلقات رفيعة), olive-oil 2 tbsp]
  timer: 8
  skill: [saute]
  cue: يشف البصل ويصطبغ الزيت بلون الجزر.
- do: نضيف الثوم والزنجبيل والكمون ونحرّك دقيقة.
  add: [garlic 2 (مفروم), ginger 10 g (مبشور), cumin 0.5 tsp]
  timer: 1
  cue: تفوح رائحتها.
- do: نضيف البطاطس والمرق والملح، وبعد الغليان نغطي القدر على نار هادئة 22 دقيقة.
  add: [potato 1 (مكعبات), vegetable-stock 1 l or chicken-stock, salt 1.25 tsp]
  timer: 22
  skill: [simmer]
  cue: تنهرس حلقة الجزر على جدار القدر.
- do: نطفئ النار ونطحنها بالخلاط اليدوي ورأسه مغمور، ونخففها بماء ساخن إن ثقلت.
  skill: [blend]
- do: نحرّك فيها عصير الليمون، ونغرفها ونزيّنها بكريمة الطبخ.
  add: [lemon-juice 2 tsp, cooking-cream 60 ml optional or coconut-milk]
